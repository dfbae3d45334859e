title: Hand under my cheek
order: 3
free: true
occasion: sleep
when: On lying down, right hand under the cheek
arabic: اللَّهُمَّ قِنِي عَذَابَكَ يَوْمَ تَبْعَثُ عِبَادَكَ
count: 3
source: Sunan Abi Dawud 5045
meaning: >-
  O Allah, keep me safe from Your punishment on the day when You bring Your servants back to
  life.
phrases:
  - arabic: اللَّهُمَّ قِنِي عَذَابَكَ
    transliteration: Allāhumma qinī ‘adhābak
    phonemes: ʌllaːhˈʊmma qˈəniː ɑðˈaːbʌk
  - arabic: يَوْمَ تَبْعَثُ عِبَادَكَ
    transliteration: yawma tab‘athu ‘ibādak
    phonemes: jˈʌwmatˈʌbəθʊ ɪbˈaːdʌk
