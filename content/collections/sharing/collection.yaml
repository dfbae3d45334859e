title: Sharing
order: 4
summary: A bowl of milk, a little bread and a sweet well, with enough for everyone.
stories:
  - abu-hurayrah-milk
  - umm-sulaym-bread
  - uthman-well
  - abu-ayyub-guest
  - aishah-eid
  - umm-atiyyah-eid
  - hajar-zamzam
