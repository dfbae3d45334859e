title: Animals
order: 2
summary: A tiny ant, a great fish, a slow camel and a bird that carries a letter.
stories:
  - sulayman-ants
  - nuh-ship-little
  - nuh-ship
  - muhammad-camel
  - yunus-fish
  - jabir-camel
  - saba-letter
  - anas-years-little
  - usayd-lamps
  - musa-well-little
  - dawud-mountains
