title: Tuck me in
order: 4
free: false
occasion: sleep
when: Any time; with a parent at tucking-in
arabic: أَعُوذُ بِكَلِمَاتِ اللَّهِ التَّامَّةِ مِنْ كُلِّ شَيْطَانٍ وَهَامَّةٍ، وَمِنْ كُلِّ عَيْنٍ لَامَّةٍ
checksum: f2f50dac2e62221739d18f5d7186b758
source: Sahih al-Bukhari 3371
meaning: >-
  I ask Allah to keep me safe from every bad thing. The Prophet, sallallahu 'alayhi wa sallam,
  said this for Hasan and Husayn. For parents, it means in full: I seek shelter in Allah's
  perfect words from every devil, every harmful creature and every harmful eye.
phrases:
  - arabic: أَعُوذُ بِكَلِمَاتِ اللَّهِ التَّامَّةِ
    transliteration: A‘ūdhu bikalimātillāhit-tāmmati
    phonemes: ʌˈuːðʊbɪkˌʌlɪmˈaːtɪllˈaːhɪtːˈaːmmʌtɪ
  - arabic: مِنْ كُلِّ شَيْطَانٍ وَهَامَّةٍ،
    transliteration: min kulli shayṭānin wa hāmmah,
    phonemes: mɪn kˈʊllɪʃejtˈɑːnɪn wʌhˈaːmmˌah
  - arabic: وَمِنْ كُلِّ عَيْنٍ لَامَّةٍ
    transliteration: wa min kulli ‘aynin lāmmah
    phonemes: wʌmɪn kˈʊllɪ ˈɑejnɪn lˈaːmmˌah
