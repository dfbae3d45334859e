title: Keep me safe
order: 8
free: true
occasion: evening
when: In the evening
arabic: أَعُوذُ بِكَلِمَاتِ اللَّهِ التَّامَّاتِ مِنْ شَرِّ مَا خَلَقَ
checksum: beb67eaf2db7de3e18e7d48c9b9de12c
source: Sahih Muslim 2709
meaning: I ask to be kept safe by Allah's perfect words from the harm of anything He has made.
phrases:
  - arabic: أَعُوذُ بِكَلِمَاتِ اللَّهِ التَّامَّاتِ
    transliteration: A‘ūdhu bikalimātillāhit-tāmmāti
    phonemes: ʌˈuːðʊbɪkˌʌlɪmˈaːtɪllˈaːhɪtːaːmmˈaːtɪ
  - arabic: مِنْ شَرِّ مَا خَلَقَ
    transliteration: min sharri mā khalaq
    phonemes: mɪn ʃˈʌrɪmaː xˈʌlʌq
