# The Arabic is the Tanzil Project's, under ../NOTICE.txt. Never edit it.
title: Ayat al-Kursi
order: 4
reference: Qur'an 2:255
source: Sahih al-Bukhari 2311
meaning: >-
  There is no god but Allah. He is always living, and looks after everything. He never gets drowsy
  and never sleeps. All that is in the heavens and the earth is His. Who could speak to Him for
  another, unless He allows it? He knows what is ahead of everyone and what is behind them, and
  they know only what He wishes them to know. His Kursi reaches over the heavens and the earth,
  and keeping them safe never tires Him. He is the Most High, the Most Great.
lines:
  - arabic: اللَّهُ لَا إِلَٰهَ إِلَّا هُوَ الْحَيُّ الْقَيُّومُ
    transliteration: Allāhu lā ilāha illā huwal-ḥayyul-qayyūm
  - arabic: لَا تَأْخُذُهُ سِنَةٌ وَلَا نَوْمٌ
    transliteration: Lā ta’khudhuhū sinatuw-wa lā nawm
  - arabic: لَّهُ مَا فِي السَّمَاوَاتِ وَمَا فِي الْأَرْضِ
    transliteration: Lahū mā fis-samāwāti wa mā fil-arḍ
  - arabic: مَن ذَا الَّذِي يَشْفَعُ عِندَهُ إِلَّا بِإِذْنِهِ
    transliteration: Man dhalladhī yashfa‘u ‘indahū illā bi’idhnih
  - arabic: يَعْلَمُ مَا بَيْنَ أَيْدِيهِمْ وَمَا خَلْفَهُمْ
    transliteration: Ya‘lamu mā bayna aydīhim wa mā khalfahum
  - arabic: وَلَا يُحِيطُونَ بِشَيْءٍ مِّنْ عِلْمِهِ إِلَّا بِمَا شَاءَ
    transliteration: Wa lā yuḥīṭūna bishay’im-min ‘ilmihī illā bimā shā’
  - arabic: وَسِعَ كُرْسِيُّهُ السَّمَاوَاتِ وَالْأَرْضَ
    transliteration: Wasi‘a kursiyyuhus-samāwāti wal-arḍ
  - arabic: وَلَا يَئُودُهُ حِفْظُهُمَا
    transliteration: Wa lā ya’ūduhū ḥifẓuhumā
  - arabic: وَهُوَ الْعَلِيُّ الْعَظِيمُ
    transliteration: Wa huwal-‘aliyyul-‘aẓīm
