title: When I wake up
order: 20
free: true
occasion: waking
when: On waking
arabic: الْحَمْدُ لِلَّهِ الَّذِي أَحْيَانَا بَعْدَ مَا أَمَاتَنَا، وَإِلَيْهِ النُّشُورُ
checksum: df8c33faf60369797c7a29e3267b7394
source: Sahih al-Bukhari 6324
meaning: >-
  All praise and thanks are for Allah, who gave us back our life after He took it in sleep. To
  Him we will all rise and return.
phrases:
  - arabic: الْحَمْدُ لِلَّهِ الَّذِي أَحْيَانَا
    transliteration: Alḥamdu lillāhil-ladhī aḥyānā
    phonemes: ʌlhˈʌmdʊ lɪllˈaːhɪllˈʌðiː ʌhhjˈaːnaː
  - arabic: بَعْدَ مَا أَمَاتَنَا،
    transliteration: ba‘da mā amātanā,
    phonemes: bˈɑɑdʌmaː ʌmˈaːtʌnˌaː
  - arabic: وَإِلَيْهِ النُّشُورُ
    transliteration: wa ilayhin-nushūr
    phonemes: wʌ ɪlˈejhɪnnʊʃˈuːɾ
