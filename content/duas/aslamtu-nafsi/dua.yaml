title: In Allah's care
order: 7
free: false
occasion: sleep
when: Just before sleep, lying on the right side
arabic: اللَّهُمَّ أَسْلَمْتُ نَفْسِي إِلَيْكَ، وَفَوَّضْتُ أَمْرِي إِلَيْكَ، وَوَجَّهْتُ وَجْهِي إِلَيْكَ، وَأَلْجَأْتُ ظَهْرِي إِلَيْكَ، رَغْبَةً وَرَهْبَةً إِلَيْكَ، لَا مَلْجَأَ وَلَا مَنْجَا مِنْكَ إِلَّا إِلَيْكَ، آمَنْتُ بِكِتَابِكَ الَّذِي أَنْزَلْتَ، وَبِنَبِيِّكَ الَّذِي أَرْسَلْتَ
checksum: 2b33783701321c3a06ad32a0dc1b024a
source: Sahih al-Bukhari 6313, with the occasion from 6311
meaning: >-
  O Allah, I give myself to You. I leave everything in Your care. I turn my face to You, and I
  lean on You, hoping in You and in awe of You. There is no shelter and no safe place from You,
  except with You. I believe in Your Book that You sent down, and in Your Prophet whom You sent.
phrases:
  - arabic: اللَّهُمَّ أَسْلَمْتُ نَفْسِي إِلَيْكَ،
    transliteration: Allāhumma aslamtu nafsī ilayk,
    phonemes: ʌllaːhˈʊmmʌ ʌslˈʌmtʊnˈʌfsiː ɪlˈejk
  - arabic: وَفَوَّضْتُ أَمْرِي إِلَيْكَ،
    transliteration: wa fawwaḍtu amrī ilayk,
    phonemes: wʌfʌwwˈʌdtʊ ˈʌmɾiː ɪlˈejk
  - arabic: وَوَجَّهْتُ وَجْهِي إِلَيْكَ،
    transliteration: wa wajjahtu wajhī ilayk,
    phonemes: wʌwʌɟɟˈʌhtʊwˈʌɟhiː ɪlˈejk
  - arabic: وَأَلْجَأْتُ ظَهْرِي إِلَيْكَ،
    transliteration: wa alja’tu ẓahrī ilayk,
    phonemes: wʌ ʌlɟˈʌtʊðˈʌhɾiː ɪlˈejk
  - arabic: رَغْبَةً وَرَهْبَةً إِلَيْكَ،
    transliteration: raghbatan wa rahbatan ilayk,
    phonemes: ɾˈʌɣbʌtʌnwʌɾˈʌhbʌtʌn ɪlˈejk
  - arabic: لَا مَلْجَأَ وَلَا مَنْجَا
    transliteration: lā malja’a wa lā manjā
    phonemes: laː mˈʌlɟʌ ʌwʌlaː mˈʌnɟˌaː
  - arabic: مِنْكَ إِلَّا إِلَيْكَ،
    transliteration: minka illā ilayk,
    phonemes: mˈɪnkʌ ˈɪllˌaː ɪlˈejk
  - arabic: آمَنْتُ بِكِتَابِكَ الَّذِي أَنْزَلْتَ،
    transliteration: āmantu bikitābikal-ladhī anzalt,
    phonemes: aːmˈʌntʊbɪkɪtˈaːbɪkʌllˈʌðiː ʌnzˈʌlt
  - arabic: وَبِنَبِيِّكَ الَّذِي أَرْسَلْتَ
    transliteration: wa binabiyyikal-ladhī arsalt
    phonemes: wʌbɪnʌbˈɪjjɪkʌllˈʌðiː ʌɾsˈʌlt
