title: If I wake in the night
order: 15
free: true
occasion: night
when: On stirring or waking in the night
arabic: لَا إِلَهَ إِلَّا اللَّهُ وَحْدَهُ لَا شَرِيكَ لَهُ، لَهُ الْمُلْكُ، وَلَهُ الْحَمْدُ، وَهُوَ عَلَى كُلِّ شَيْءٍ قَدِيرٌ، الْحَمْدُ لِلَّهِ، وَسُبْحَانَ اللَّهِ، وَلَا إِلَهَ إِلَّا اللَّهُ، وَاللَّهُ أَكْبَرُ، وَلَا حَوْلَ وَلَا قُوَّةَ إِلَّا بِاللَّهِ
checksum: 64b60fba7b31e204d145d2d389f0369b
source: Sahih al-Bukhari 1154
meaning: >-
  There is no god but Allah, alone, with no partner. Everything belongs to Him, all praise is
  His, and He can do all things. All praise and thanks are for Allah. How perfect Allah is. There
  is no god but Allah. Allah is the Greatest. We have no power and no strength except with
  Allah's help.
phrases:
  - arabic: لَا إِلَهَ إِلَّا اللَّهُ
    transliteration: Lā ilāha illallāh,
    phonemes: laː ɪlˈaːhʌ ˈɪllʌl lˈaːh
  - arabic: وَحْدَهُ لَا شَرِيكَ لَهُ،
    transliteration: waḥdahu lā sharīka lah,
    phonemes: wˈʌhhdʌhˌuː laː ʃʌɾˈiːkʌlˈʌh
  - arabic: لَهُ الْمُلْكُ،
    transliteration: lahul-mulk,
    phonemes: lˈʌhʊlmˈʊlk
  - arabic: وَلَهُ الْحَمْدُ،
    transliteration: wa lahul-ḥamd,
    phonemes: wʌlˈʌhʊlhˈʌmd
  - arabic: وَهُوَ عَلَى كُلِّ شَيْءٍ
    transliteration: wa huwa ‘alā kulli shay’in
    phonemes: wʌhˈʊwʌ ˈɑlaː kˈʊllɪʃˈejɪn
  - arabic: قَدِيرٌ،
    transliteration: qadīr,
    phonemes: qʌdˈiːɾ
  - arabic: الْحَمْدُ لِلَّهِ،
    transliteration: alḥamdu lillāh,
    phonemes: ʌlhˈʌmdʊ lɪllˈaːh
  - arabic: وَسُبْحَانَ اللَّهِ،
    transliteration: wa subḥānallāh,
    phonemes: wʌ sʊbhˈaːnʌl lˈaːh
  - arabic: وَلَا إِلَهَ إِلَّا اللَّهُ،
    transliteration: wa lā ilāha illallāh,
    phonemes: wʌ laː ɪlˈaːhʌ ˈɪllʌl lˈaːh
  - arabic: وَاللَّهُ أَكْبَرُ،
    transliteration: wallāhu akbar,
    phonemes: wʌllˈaːhʊ ˈʌkbʌɾ
  - arabic: وَلَا حَوْلَ وَلَا قُوَّةَ
    transliteration: wa lā ḥawla wa lā quwwata
    phonemes: wʌ laː hˈʌwlʌ wʌ laː qˈʊwwʌta
  - arabic: إِلَّا بِاللَّهِ
    transliteration: illā billāh
    phonemes: ˈɪllaː bɪllˈaːh
