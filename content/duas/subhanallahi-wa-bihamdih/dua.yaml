title: How perfect Allah is
order: 11
free: false
occasion: evening
when: Evening and morning
arabic: سُبْحَانَ اللَّهِ وَبِحَمْدِهِ
checksum: 01807d3530700f42c32b3ff195ad5756
count: 100
source: Sahih Muslim 2692
meaning: >-
  How perfect Allah is, and all praise is His. The hadith counts to a hundred. While you are
  small, you can begin with a few.
phrases:
  - arabic: سُبْحَانَ اللَّهِ وَبِحَمْدِهِ
    transliteration: Subḥānallāhi wa biḥamdih
    phonemes: sʊbhˈaːnʌllˈaːhɪwʌbɪhˈʌmdɪh
