title: After the toilet
order: 17
free: true
occasion: night
when: On leaving the toilet, day or night
arabic: غُفْرَانَكَ
checksum: b9c094071a52749920a3e0624d2f9809
source: Sunan Abi Dawud 30
meaning: O Allah, I ask You to forgive me.
phrases:
  - arabic: غُفْرَانَكَ
    transliteration: Ghufrānak
    phonemes: ɣʊfɾˈaːnʌk
