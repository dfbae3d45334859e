title: Brave Women
order: 6
summary: Mothers, sisters and a queen who did the hard, right thing.
stories:
  - hajar-zamzam-little
  - hajar-zamzam
  - asma-belts
  - umm-musa-promise-little
  - umm-musa-promise
  - khadijah-comfort
  - maryam-palm
  - umm-hani-home
  - saba-letter
