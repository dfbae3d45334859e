title: Hajj
order: 8
summary: The two hills, the well of Zamzam, the Ka'bah and the day of Arafah.
stories:
  - hajar-zamzam-little
  - hajar-zamzam
  - ismail-stones
  - usamah-arafah
