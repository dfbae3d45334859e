title: Hand under my cheek
order: 3
free: true
occasion: sleep
when: On lying down, right hand under the cheek
arabic: اللَّهُمَّ قِنِي عَذَابَكَ يَوْمَ تَبْعَثُ عِبَادَكَ
checksum: 5f2468501c2f9d051a6bdef87a91a6c7
source: Sunan Abi Dawud 5045 and Jami' at-Tirmidhi 3398
meaning: >-
  O Allah, keep me safe from Your punishment on the day when You bring Your servants back to
  life. This is asking Allah, who loves to forgive, to forgive me and always look after me.
phrases:
  - arabic: اللَّهُمَّ قِنِي عَذَابَكَ
    transliteration: Allāhumma qinī ‘adhābaka
    phonemes: ʌllaːhˈʊmma qˈəniː ɑðˈaːbʌka
  - arabic: يَوْمَ تَبْعَثُ عِبَادَكَ
    transliteration: yawma tab‘athu ‘ibādak
    phonemes: jˈʌwmatˈʌbəθʊ ɪbˈaːdʌk
