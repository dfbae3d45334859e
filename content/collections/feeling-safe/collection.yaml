title: Feeling Safe
order: 3
summary: In a cave, on a river or out at sea, Allah is looking after us.
stories:
  - nuh-ship-little
  - hajar-zamzam
  - khadijah-comfort-little
  - abu-bakr-cave
  - yunus-fish-little
  - khadijah-comfort
  - umm-musa-promise-little
  - umm-musa-promise
  - maryam-palm
  - umm-hani-home
