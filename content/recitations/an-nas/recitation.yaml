# The Arabic is the Tanzil Project's, under ../NOTICE.txt. Never edit it.
title: An-Nas
order: 3
reference: Qur'an 114:1–6
source: Sahih al-Bukhari 5017
count: 3
meaning: >-
  Say: I ask the Lord of all people, the King of all people, the God of all people, to keep me
  safe from the whisperer who slips away, who whispers wrong thoughts into people's hearts,
  whether a jinn or a person.
basmalah:
  arabic: بِسْمِ اللَّهِ الرَّحْمَٰنِ الرَّحِيمِ
  transliteration: Bismillāhir-raḥmānir-raḥīm
lines:
  - arabic: قُلْ أَعُوذُ بِرَبِّ النَّاسِ
    transliteration: Qul a‘ūdhu birabbin-nās
  - arabic: مَلِكِ النَّاسِ
    transliteration: Malikin-nās
  - arabic: إِلَٰهِ النَّاسِ
    transliteration: Ilāhin-nās
  - arabic: مِن شَرِّ الْوَسْوَاسِ الْخَنَّاسِ
    transliteration: Min sharril-waswāsil-khannās
  - arabic: الَّذِي يُوَسْوِسُ فِي صُدُورِ النَّاسِ
    transliteration: Alladhī yuwaswisu fī ṣudūrin-nās
  - arabic: مِنَ الْجِنَّةِ وَالنَّاسِ
    transliteration: Minal-jinnati wan-nās
