title: When the wind blows
order: 24
free: false
occasion: weather
when: When the wind blows hard
arabic: اللَّهُمَّ إِنِّي أَسْأَلُكَ خَيْرَهَا وَخَيْرَ مَا فِيهَا وَخَيْرَ مَا أُرْسِلَتْ بِهِ وَأَعُوذُ بِكَ مِنْ شَرِّهَا وَشَرِّ مَا فِيهَا وَشَرِّ مَا أُرْسِلَتْ بِهِ
checksum: 81d4d0665ee5895b851cc19fe95ac676
source: Sahih Muslim 899
meaning: >-
  O Allah, I ask You for the good of this wind, the good that is in it, and the good it was sent
  with. And I ask You to keep me safe from its harm, the harm that is in it, and the harm it was
  sent with.
phrases:
  - arabic: اللَّهُمَّ إِنِّي أَسْأَلُكَ خَيْرَهَا
    transliteration: Allāhumma innī as’aluka khayrahā
    phonemes: ʌllaːhˈʊmma ˈɪnniː ʌs ˈʌlʊka xˈʌjɾʌhˌaː
  - arabic: وَخَيْرَ مَا فِيهَا
    transliteration: wa khayra mā fīhā
    phonemes: wʌxˈʌjɾʌmaː fˈiːhˌaː
  - arabic: وَخَيْرَ مَا أُرْسِلَتْ بِهِ
    transliteration: wa khayra mā ursilat bihi
    phonemes: wʌxˈʌjɾʌmaː ˈʊɾsɪlʌtbˈɪhiː
  - arabic: وَأَعُوذُ بِكَ مِنْ شَرِّهَا
    transliteration: wa a‘ūdhu bika min sharrihā
    phonemes: wʌ ʌˈuːðʊbˌɪka mɪnʃˈʌrɪhˈaː
  - arabic: وَشَرِّ مَا فِيهَا
    transliteration: wa sharri mā fīhā
    phonemes: wʌʃˈʌrɪmaː fˈiːhˌaː
  - arabic: وَشَرِّ مَا أُرْسِلَتْ بِهِ
    transliteration: wa sharri mā ursilat bih
    phonemes: wʌʃˈʌrɪmaː ˈʊɾsɪlʌtbˈɪh
