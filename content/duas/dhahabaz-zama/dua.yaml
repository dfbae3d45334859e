title: When we break the fast
order: 14
free: false
occasion: evening
when: At sunset, on breaking a fast
arabic: ذَهَبَ الظَّمَأُ وَابْتَلَّتِ الْعُرُوقُ وَثَبَتَ الْأَجْرُ إِنْ شَاءَ اللَّهُ
checksum: 4f43920c78e61f4e9a35c8f7d4dce61e
source: Sunan Abi Dawud 2357
meaning: The thirst has gone, the body has had its drink, and the reward is sure, if Allah wills.
phrases:
  - arabic: ذَهَبَ الظَّمَأُ
    transliteration: Dhahabaẓ-ẓama’,
    phonemes: ðˈʌhʌbɑððˈɑmʌ
  - arabic: وَابْتَلَّتِ الْعُرُوقُ
    transliteration: wabtallatil-‘urūq,
    phonemes: wˌʌbtˈʌllʌtɪl ʊɾˈuːq
  - arabic: وَثَبَتَ الْأَجْرُ
    transliteration: wa thabatal-ajru
    phonemes: wʌ θˈʌbʌtʌl ˈʌɟɾʊ
  - arabic: إِنْ شَاءَ اللَّهُ
    transliteration: in shā’allāh
    phonemes: ɪn ʃˈaː ʌllˈaːh
