title: Fatimah's bedtime words
order: 2
free: true
occasion: sleep
when: In bed, before sleep
arabic: سُبْحَانَ اللَّهِ، الْحَمْدُ لِلَّهِ، اللَّهُ أَكْبَرُ
checksum: ce8eb4a4db70d5735c43737b7ec13dbb
source: Sahih al-Bukhari 5361
meaning: How perfect Allah is. All praise and thanks are for Allah. Allah is the Greatest.
phrases:
  - arabic: سُبْحَانَ اللَّهِ،
    transliteration: Subḥānallāh,
    phonemes: sʊbhˈaːnʌl lˈaːh
    count: 33
  - arabic: الْحَمْدُ لِلَّهِ،
    transliteration: alḥamdu lillāh,
    phonemes: ʌlhˈʌmdʊ lɪllˈaːh
    count: 33
  - arabic: اللَّهُ أَكْبَرُ
    transliteration: Allāhu akbar
    phonemes: ʌllˈaːhʊ ˈʌkbʌɾ
    count: 34
