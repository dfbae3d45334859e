name: Wind
order: 2
free: true
