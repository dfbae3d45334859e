name: Fireplace
order: 3
free: true
