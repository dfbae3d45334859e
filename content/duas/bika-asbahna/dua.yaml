title: When morning comes
order: 21
free: true
occasion: waking
when: In the morning
arabic: اللَّهُمَّ بِكَ أَصْبَحْنَا وَبِكَ أَمْسَيْنَا وَبِكَ نَحْيَا وَبِكَ نَمُوتُ وَإِلَيْكَ النُّشُورُ
checksum: 7d1989ae0e6abfb6abd6327b180098a7
source: Sunan Abi Dawud 5068
meaning: >-
  O Allah, because of You we reach the morning, and because of You we reach the evening. By You
  we live, by You we die, and to You we will all rise again.
phrases:
  - arabic: اللَّهُمَّ بِكَ أَصْبَحْنَا
    transliteration: Allāhumma bika aṣbaḥnā,
    phonemes: ʌllaːhˈʊmmʌbˈɪka ʌsbˈʌhhnaː
  - arabic: وَبِكَ أَمْسَيْنَا
    transliteration: wa bika amsaynā,
    phonemes: wʌbˈɪka ʌmsˈejnˌaː
  - arabic: وَبِكَ نَحْيَا
    transliteration: wa bika naḥyā,
    phonemes: wʌbˌɪkanˈʌhhjaː
  - arabic: وَبِكَ نَمُوتُ
    transliteration: wa bika namūt,
    phonemes: wʌbˌɪkanʌmˈuːt
  - arabic: وَإِلَيْكَ النُّشُورُ
    transliteration: wa ilaykan-nushūr
    phonemes: wʌ ɪlˈejkʌnnʊʃˈuːɾ
