title: Thank You for waking me
order: 22
free: false
# On its own, the voice's ‘āfānī (kept me well) is heard as āfānī (harmed me), so this waits for a
# person's recording.
draft: true
occasion: waking
when: On waking
arabic: الْحَمْدُ لِلَّهِ الَّذِي عَافَانِي فِي جَسَدِي وَرَدَّ عَلَيَّ رُوحِي وَأَذِنَ لِي بِذِكْرِهِ
checksum: cf6811200f6fc91f863e640e038b0688
source: Jami' at-Tirmidhi 3401
meaning: >-
  All praise and thanks are for Allah, who kept my body well, gave me back my soul, and let me
  remember Him. Giving back my soul means that He woke me up.
phrases:
  - arabic: الْحَمْدُ لِلَّهِ الَّذِي عَافَانِي
    transliteration: Alḥamdu lillāhil-ladhī ‘āfānī
    phonemes: ʌlhˈʌmdʊ lɪllˈaːhɪllˈʌðiːɑæaːfˈaːːniː
  - arabic: فِي جَسَدِي
    transliteration: fī jasadī,
    phonemes: fiːɟˈəsədiː
  - arabic: وَرَدَّ عَلَيَّ رُوحِي
    transliteration: wa radda ‘alayya rūḥī,
    phonemes: wʌɾˈʌddʌ ɑlˈʌjjʌɾˈuːhhiː
  - arabic: وَأَذِنَ لِي بِذِكْرِهِ
    transliteration: wa adhina lī bidhikrih
    phonemes: wʌ ˈʌðɪna liː bɪðˈɪkɾɪh
