title: When I feel ill
order: 18
free: false
occasion: night
when: When ill or in pain, day or night
arabic: أَذْهِبِ الْبَاسَ رَبَّ النَّاسِ، وَاشْفِ أَنْتَ الشَّافِي، لَا شِفَاءَ إِلَّا شِفَاؤُكَ، شِفَاءً لَا يُغَادِرُ سَقَمًا
checksum: 51e42c2e8fbfe25b43a716c1de1fd345
source: Sahih al-Bukhari 5750
meaning: >-
  Lord of all people, take the hurt away and make it better. You are the Healer, and all healing
  comes from You. Give a healing that leaves no illness behind.
phrases:
  - arabic: أَذْهِبِ الْبَاسَ رَبَّ النَّاسِ،
    transliteration: Adhhibil-bāsa rabban-nās,
    phonemes: ʌðhˈɪbɪlbˈaːsʌ ɾˈʌbbʌnnˈaːs
  - arabic: وَاشْفِ أَنْتَ الشَّافِي،
    transliteration: washfi antash-shāfī,
    phonemes: wˈʌʃfɪ ˈʌntʌʃʃˈaːfiː
  - arabic: لَا شِفَاءَ إِلَّا شِفَاؤُكَ،
    transliteration: lā shifā’a illā shifā’uk,
    phonemes: laː ʃɪfˈaː ʌ ˈɪllaː ʃɪfˈaːʊk
  - arabic: شِفَاءً لَا يُغَادِرُ سَقَمًا
    transliteration: shifā’an lā yughādiru saqamā
    phonemes: ʃɪfˈaː ʌn laː jʊɣˈɑːdɪɾʊsˈʌqɑmˌaː
