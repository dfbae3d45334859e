title: Safe with Allah's name
order: 13
free: false
occasion: evening
when: Evening and morning
arabic: بِسْمِ اللَّهِ الَّذِي لَا يَضُرُّ مَعَ اسْمِهِ شَيْءٌ فِي الْأَرْضِ وَلَا فِي السَّمَاءِ وَهُوَ السَّمِيعُ الْعَلِيمُ
checksum: efa1754c3176775a10943e2ed24481f5
count: 3
source: Jami' at-Tirmidhi 3388
meaning: >-
  In the name of Allah. With His name, nothing on the earth or in the sky can do any harm. He
  hears everything, and He knows everything.
phrases:
  - arabic: بِسْمِ اللَّهِ الَّذِي
    transliteration: Bismillāhil-ladhī
    phonemes: bɪsmɪllˈaːhɪllˈʌðiː
  - arabic: لَا يَضُرُّ مَعَ اسْمِهِ
    transliteration: lā yaḍurru ma‘asmihi
    phonemes: laː jʌdˈʊrʊmˌʌ ˈʌsmɪhˌiː
  - arabic: شَيْءٌ فِي الْأَرْضِ
    transliteration: shay’un fil-arḍi
    phonemes: ʃˈejʊnfɪl ˈʌɾdɪ
  - arabic: وَلَا فِي السَّمَاءِ
    transliteration: wa lā fis-samā’,
    phonemes: wʌlaː fɪssʌmˈaː
  - arabic: وَهُوَ السَّمِيعُ الْعَلِيمُ
    transliteration: wa huwas-samī‘ul-‘alīm
    phonemes: wʌhˈʊwʌssʌmˈiː ʊl ˈɑʌlˈiːm
