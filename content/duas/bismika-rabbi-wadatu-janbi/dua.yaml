title: Look after me tonight
order: 6
free: false
occasion: sleep
when: On lying down, after dusting off the bed
arabic: بِاسْمِكَ رَبِّ وَضَعْتُ جَنْبِي، وَبِكَ أَرْفَعُهُ، إِنْ أَمْسَكْتَ نَفْسِي فَارْحَمْهَا، وَإِنْ أَرْسَلْتَهَا فَاحْفَظْهَا بِمَا تَحْفَظُ بِهِ عِبَادَكَ الصَّالِحِينَ
checksum: 081ddcc6519a8bd52666608b34d4549c
source: Sahih al-Bukhari 6320
meaning: >-
  In Your name, my Lord, I lie down on my side, and with Your help I get up. If You keep my soul,
  be merciful to it. If You send it back, look after it as You look after Your good servants.
  Allah looks after every sleeping soul, so this means that wherever I am, I am in His kind care.
phrases:
  - arabic: بِاسْمِكَ رَبِّ
    transliteration: Bismika rabbi
    phonemes: bˈɪsmɪkʌɾˈʌbbɪ
  - arabic: وَضَعْتُ جَنْبِي،
    transliteration: waḍa‘tu janbī,
    phonemes: wʌdˈɑɐtʊɟˈʌnbiː
  - arabic: وَبِكَ أَرْفَعُهُ،
    transliteration: wa bika arfa‘uh,
    phonemes: wʌbˈɪkʌ ˈʌɾfʌ ˌʊh
  - arabic: إِنْ أَمْسَكْتَ نَفْسِي فَارْحَمْهَا،
    transliteration: in amsakta nafsī farḥamhā,
    phonemes: ɪn ˌʌmsʌktʌnˈʌfsiː fʌɾhˈʌmhˈaː
  - arabic: وَإِنْ أَرْسَلْتَهَا فَاحْفَظْهَا
    transliteration: wa in arsaltahā faḥfaẓhā
    phonemes: wʌ ɪn ʌɾsˈʌltʌhˌaː fʌhfˈʌðhˈaː
  - arabic: بِمَا تَحْفَظُ بِهِ
    transliteration: bimā taḥfaẓu bihi
    phonemes: bˈɪmaː tˈʌhfʌðʊbˈɪhiː
  - arabic: عِبَادَكَ الصَّالِحِينَ
    transliteration: ‘ibādakaṣ-ṣāliḥīn
    phonemes: ɪbˈaːdʌkʌssɑːlɪhˈiːn
