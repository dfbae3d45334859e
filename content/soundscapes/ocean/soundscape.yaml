name: Ocean waves
order: 5
free: false
