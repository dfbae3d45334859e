title: Light in my heart
order: 19
free: false
occasion: night
when: When awake in the night
arabic: اللَّهُمَّ اجْعَلْ فِي قَلْبِي نُورًا، وَفِي بَصَرِي نُورًا، وَفِي سَمْعِي نُورًا، وَعَنْ يَمِينِي نُورًا، وَعَنْ يَسَارِي نُورًا، وَفَوْقِي نُورًا، وَتَحْتِي نُورًا، وَأَمَامِي نُورًا، وَخَلْفِي نُورًا، وَاجْعَلْ لِي نُورًا
checksum: c914b7c4fed89b402017059fe573981a
source: Sahih al-Bukhari 6316
meaning: >-
  O Allah, put light in my heart, in my seeing and in my hearing. Put light on my right and on my
  left, above me and below me, in front of me and behind me, and give me light. This light is
  Allah showing us what is right.
phrases:
  - arabic: اللَّهُمَّ اجْعَلْ
    transliteration: Allāhummaj‘al
    phonemes: ʌllaːhˈʊmmʌɟ ˈɑl
  - arabic: فِي قَلْبِي نُورًا،
    transliteration: fī qalbī nūrā,
    phonemes: fiː qˈɑlbiː nˈuːɾaː
  - arabic: وَفِي بَصَرِي نُورًا،
    transliteration: wa fī baṣarī nūrā,
    phonemes: wʌfiː bˈʌsʌɾiː nˈuːɾaː
  - arabic: وَفِي سَمْعِي نُورًا،
    transliteration: wa fī sam‘ī nūrā,
    phonemes: wʌfiː sˈʌm ˌiː nˈuːɾaː
  - arabic: وَعَنْ يَمِينِي نُورًا،
    transliteration: wa ‘an yamīnī nūrā,
    phonemes: wʌ ˈɑn jʌmˈiːniː nˈuːɾaː
  - arabic: وَعَنْ يَسَارِي نُورًا،
    transliteration: wa ‘an yasārī nūrā,
    phonemes: wʌ ˈɑn jʌsˈaːɾiː nˈuːɾaː
  - arabic: وَفَوْقِي نُورًا،
    transliteration: wa fawqī nūrā,
    phonemes: wʌfˈɔwqˌɪiː nˈuːɾaː
  - arabic: وَتَحْتِي نُورًا،
    transliteration: wa taḥtī nūrā,
    phonemes: wʌtˈʌhhtiː nˈuːɾaː
  - arabic: وَأَمَامِي نُورًا،
    transliteration: wa amāmī nūrā,
    phonemes: wʌ ʌmˈaːmiː nˈuːɾaː
  - arabic: وَخَلْفِي نُورًا،
    transliteration: wa khalfī nūrā,
    phonemes: wʌxˈʌlfiː nˈuːɾaː
  - arabic: وَاجْعَلْ لِي نُورًا
    transliteration: waj‘al lī nūrā
    phonemes: wˈʌɟ ɑlliː nˈuːɾaː
