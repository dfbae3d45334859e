# The Arabic is the Tanzil Project's, under ../NOTICE.txt. Never edit it.
title: Al-Falaq
order: 2
reference: Qur'an 113:1–5
source: Sahih al-Bukhari 5017
count: 3
meaning: >-
  Say: I ask the Lord of the daybreak to keep me safe: from any harm in what He has made, from any
  harm in the night when it grows dark, from the harm of those who blow on knots, and from the
  harm of anyone who is jealous.
basmalah:
  arabic: بِسْمِ اللَّهِ الرَّحْمَٰنِ الرَّحِيمِ
  transliteration: Bismillāhir-raḥmānir-raḥīm
lines:
  - arabic: قُلْ أَعُوذُ بِرَبِّ الْفَلَقِ
    transliteration: Qul a‘ūdhu birabbil-falaq
  - arabic: مِن شَرِّ مَا خَلَقَ
    transliteration: Min sharri mā khalaq
  - arabic: وَمِن شَرِّ غَاسِقٍ إِذَا وَقَبَ
    transliteration: Wa min sharri ghāsiqin idhā waqab
  - arabic: وَمِن شَرِّ النَّفَّاثَاتِ فِي الْعُقَدِ
    transliteration: Wa min sharrin-naffāthāti fil-‘uqad
  - arabic: وَمِن شَرِّ حَاسِدٍ إِذَا حَسَدَ
    transliteration: Wa min sharri ḥāsidin idhā ḥasad
