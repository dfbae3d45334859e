name: Rain
order: 1
free: true
