title: When it rains
order: 23
free: true
occasion: weather
when: On seeing rain
arabic: اللَّهُمَّ صَيِّبًا نَافِعًا
checksum: e17f52665c114d9a0f33eebf0b1bd1ab
source: Sahih al-Bukhari 1032 and al-Adab al-Mufrad 686
meaning: O Allah, make it a good and helpful rain.
phrases:
  - arabic: اللَّهُمَّ صَيِّبًا نَافِعًا
    transliteration: Allāhumma ṣayyiban nāfi‘ā
    phonemes: ʌllaːhˈʊmma sˈʌjːɪbʌn, nˈaːfɪ ˌɑː
