title: When I lie down
order: 1
free: true
occasion: sleep
when: On lying down to sleep
arabic: بِاسْمِكَ اللَّهُمَّ أَمُوتُ وَأَحْيَا
checksum: b77f665e4459f3af0053e62ce1381ac1
source: Sahih al-Bukhari 6324
meaning: >-
  In Your name, O Allah, I die and I live. This means that I fall asleep with Your name, and I
  wake up with Your name.
phrases:
  - arabic: بِاسْمِكَ اللَّهُمَّ
    transliteration: Bismika Allāhumma
    phonemes: bˈɪsmɪka ʌllˈaːhʊmmˌa
  - arabic: أَمُوتُ وَأَحْيَا
    transliteration: amūtu wa aḥyā
    phonemes: ʌmˈuːtʊ wʌ ˈʌhhjaː
