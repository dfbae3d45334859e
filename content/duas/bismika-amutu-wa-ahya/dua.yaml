title: When I lie down
order: 1
free: true
occasion: sleep
when: On lying down to sleep
arabic: بِاسْمِكَ اللَّهُمَّ أَمُوتُ وَأَحْيَا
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
