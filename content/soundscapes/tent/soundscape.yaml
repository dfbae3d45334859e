name: Rain on a tent
order: 7
free: false
