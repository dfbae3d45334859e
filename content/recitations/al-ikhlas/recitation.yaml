# The Arabic is the Tanzil Project's, under ../NOTICE.txt. Never edit it.
title: Al-Ikhlas
order: 1
reference: Qur'an 112:1–4
source: Sahih al-Bukhari 5017
count: 3
meaning: >-
  Say: He is Allah, the One. Everyone needs Allah, and He needs no one. He has no children and no
  parents, and there is no one like Him.
basmalah:
  arabic: بِسْمِ اللَّهِ الرَّحْمَٰنِ الرَّحِيمِ
  transliteration: Bismillāhir-raḥmānir-raḥīm
lines:
  - arabic: قُلْ هُوَ اللَّهُ أَحَدٌ
    transliteration: Qul huwallāhu aḥad
  - arabic: اللَّهُ الصَّمَدُ
    transliteration: Allāhuṣ-ṣamad
  - arabic: لَمْ يَلِدْ وَلَمْ يُولَدْ
    transliteration: Lam yalid wa lam yūlad
  - arabic: وَلَمْ يَكُن لَّهُ كُفُوًا أَحَدٌ
    transliteration: Wa lam yakul-lahū kufuwan aḥad
