title: When I feel worried
order: 16
free: true
occasion: night
when: When worried or upset, day or night
arabic: اللَّهُ اللَّهُ رَبِّي لَا أُشْرِكُ بِهِ شَيْئًا
checksum: 86f3cbe98c330d8798f36f715a9c32d5
source: Sunan Abi Dawud 1525
meaning: Allah, Allah is my Lord. I worship nothing else beside Him.
phrases:
  - arabic: اللَّهُ اللَّهُ رَبِّي
    transliteration: Allāhu Allāhu rabbī,
    phonemes: ʌllˈaːhʊ, ʌllˈaːhʊ ɾˈʌbbiː
  - arabic: لَا أُشْرِكُ بِهِ شَيْئًا
    transliteration: lā ushriku bihi shay’ā
    phonemes: laː ˈʊʃɾɪkʊbˈɪhiː ʃˈej ˌaː
