title: Ramadan and Eid
order: 7
summary: From the first light of a fasting day to the two happiest mornings of the year.
stories:
  - adi-threads
  - umm-atiyyah-eid
  - aishah-eid
