# The Arabic is the Tanzil Project's, under ../NOTICE.txt. Never edit it.
title: The prayer of Yunus
order: 5
reference: Part of Qur'an 21:87
source: Jami at-Tirmidhi 3505
meaning: >-
  There is no god but You. How perfect You are! I have been one of those who did wrong.
lines:
  - arabic: لَا إِلَٰهَ إِلَّا أَنْتَ سُبْحَانَكَ إِنِّي كُنْتُ مِنَ الظَّالِمِينَ
    transliteration: Lā ilāha illā anta subḥānaka innī kuntu minaẓ-ẓālimīn
