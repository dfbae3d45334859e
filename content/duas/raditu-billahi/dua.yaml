title: I am happy with Allah
order: 9
free: true
occasion: evening
when: Any time; often said evening and morning
arabic: رَضِيتُ بِاللَّهِ رَبًّا وَبِالْإِسْلَامِ دِينًا وَبِمُحَمَّدٍ رَسُولًا
checksum: 3988a755142748271f3ccd849dc9d338
source: Sunan Abi Dawud 1529
meaning: >-
  I am happy with Allah as my Lord, with Islam as my religion, and with Muhammad, sallallahu
  'alayhi wa sallam, as the Messenger.
phrases:
  - arabic: رَضِيتُ بِاللَّهِ رَبًّا
    transliteration: Raḍītu billāhi rabban
    phonemes: ɾɔðˈiːtʊ bɪllˈaːhɪ ɾˈʌbbʌn
  - arabic: وَبِالْإِسْلَامِ دِينًا
    transliteration: wa bil-islāmi dīnan
    phonemes: wʌ bɪl ɪslˈaːmɪ dˈiːnʌn
  - arabic: وَبِمُحَمَّدٍ رَسُولًا
    transliteration: wa bi-Muḥammadin rasūlā
    phonemes: wʌ bɪmʊhˈʌmmʌdɪn ɾʌsˈuːlaː
