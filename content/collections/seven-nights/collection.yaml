title: Seven Nights with the Prophet
order: 1
summary: One story a night, from his childhood in Makkah to the great Hajj.
series: true
stories:
  - umm-ayman-shelter
  - muhammad-hill
  - muhammad-night-journey
  - abu-ayyub-guest
  - muhammad-palm-trunk
  - umm-hani-home
  - usamah-arafah
