title: When evening comes
order: 10
free: true
occasion: evening
when: In the evening
arabic: اللَّهُمَّ بِكَ أَمْسَيْنَا، وَبِكَ أَصْبَحْنَا، وَبِكَ نَحْيَا، وَبِكَ نَمُوتُ، وَإِلَيْكَ الْمَصِيرُ
checksum: d405bde621fc79598c998054fb3efcea
source: Sunan Ibn Majah 3868
meaning: >-
  O Allah, because of You we reach the evening, and because of You we reach the morning. By You
  we live, by You we die, and to You we all return.
phrases:
  - arabic: اللَّهُمَّ بِكَ أَمْسَيْنَا،
    transliteration: Allāhumma bika amsaynā,
    phonemes: ʌllaːhˈʊmmʌbˈɪka ʌmsˈejnˌaː
  - arabic: وَبِكَ أَصْبَحْنَا،
    transliteration: wa bika aṣbaḥnā,
    phonemes: wʌbˈɪka ʌsbˈʌhhnaː
  - arabic: وَبِكَ نَحْيَا،
    transliteration: wa bika naḥyā,
    phonemes: wʌbˌɪkanˈʌhhjaː
  - arabic: وَبِكَ نَمُوتُ،
    transliteration: wa bika namūt,
    phonemes: wʌbˌɪkanʌmˈuːt
  - arabic: وَإِلَيْكَ الْمَصِيرُ
    transliteration: wa ilaykal-maṣīr
    phonemes: wʌ ɪlˈejkʌlmʌsˈiːɾ
