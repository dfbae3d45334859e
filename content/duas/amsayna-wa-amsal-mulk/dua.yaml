title: It all belongs to Allah
order: 12
free: false
occasion: evening
when: In the evening
arabic: أَمْسَيْنَا وَأَمْسَى الْمُلْكُ لِلَّهِ وَالْحَمْدُ لِلَّهِ لَا إِلَهَ إِلَّا اللَّهُ وَحْدَهُ لَا شَرِيكَ لَهُ
checksum: 6405953b8ca568b987a7c4e74a0ddfca
source: The opening of a longer du'a in Sahih Muslim 2723
meaning: >-
  We have reached the evening, and this evening everything belongs to Allah. All praise and
  thanks are for Allah. There is no god but Allah, alone, with no partner.
phrases:
  - arabic: أَمْسَيْنَا وَأَمْسَى الْمُلْكُ لِلَّهِ
    transliteration: Amsaynā wa amsal-mulku lillāh,
    phonemes: ʌmsˈejnˌaː wʌ ˈʌmsʌlmˈʊlkʊ lɪllˈaːh
  - arabic: وَالْحَمْدُ لِلَّهِ
    transliteration: wal-ḥamdu lillāh,
    phonemes: wʌlhˈʌmdʊ lɪllˈaːh
  - arabic: لَا إِلَهَ إِلَّا اللَّهُ
    transliteration: lā ilāha illallāh,
    phonemes: laː ɪlˈaːhʌ ˈɪllʌl lˈaːh
  - arabic: وَحْدَهُ لَا شَرِيكَ لَهُ
    transliteration: waḥdahu lā sharīka lah
    phonemes: wˈʌhhdʌhˌuː laː ʃʌɾˈiːkʌlˈʌh
