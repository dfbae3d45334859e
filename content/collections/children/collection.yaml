title: The Prophet with Children
order: 9
summary: He carried them, called them by name and always had time for them.
stories:
  - hasan-husayn-sajdah
  - umm-khalid-cloak
  - anas-years-little
  - anas-years
  - ibn-umar-riddle
  - ibn-abbas-night
