name: Crickets
order: 4
free: true
