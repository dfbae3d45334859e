title: Long Stories
order: 10
summary: Great tales told in full, for a journey or a chapter a night.
stories:
  - yusuf-patience
  - musa-sea
  - khidr-two-seas
  - ibrahim-safe
  - saba-letter
