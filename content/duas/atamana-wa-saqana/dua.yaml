title: Thank You for my home
order: 5
free: false
occasion: sleep
when: On getting into bed
arabic: الْحَمْدُ لِلَّهِ الَّذِي أَطْعَمَنَا وَسَقَانَا، وَكَفَانَا، وَآوَانَا، فَكَمْ مِمَّنْ لَا كَافِيَ لَهُ وَلَا مُؤْوِيَ
checksum: aa914ce5a67772d70ca8d464fd968f80
source: Sahih Muslim 2715
meaning: >-
  All praise and thanks are for Allah, who gave us food and drink, gave us enough, and gave us a
  home. So many have no one to give them enough, and no one to give them a home.
phrases:
  - arabic: الْحَمْدُ لِلَّهِ الَّذِي
    transliteration: Alḥamdu lillāhil-ladhī
    phonemes: ʌlhˈʌmdʊ lɪllˈaːhɪllˈʌðiː
  - arabic: أَطْعَمَنَا وَسَقَانَا،
    transliteration: aṭ‘amanā wa saqānā,
    phonemes: ɑtˈɑmʌnˌaː wʌsʌqˈɑːnaː
  - arabic: وَكَفَانَا، وَآوَانَا،
    transliteration: wa kafānā, wa āwānā,
    phonemes: wʌkʌfˈaːnaː wʌ aːwˈaːnaː
  - arabic: فَكَمْ مِمَّنْ
    transliteration: fakam mimman
    phonemes: fˈʌkʌm mˈɪmmʌn
  - arabic: لَا كَافِيَ لَهُ
    transliteration: lā kāfiya lahu
    phonemes: laː kˈaːfɪjʌlˈʌhuː
  - arabic: وَلَا مُؤْوِيَ
    transliteration: wa lā mu’wī
    phonemes: wʌlaː mˈʊwiː
