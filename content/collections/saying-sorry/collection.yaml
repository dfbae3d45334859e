title: Saying Sorry
order: 5
summary: Owning up can be hard, and being forgiven feels light.
stories:
  - yusuf-dream-little
  - yunus-fish
  - yunus-fish-little
  - yusuf-dream
  - yusuf-patience
  - saba-letter
