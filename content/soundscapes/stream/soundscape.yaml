name: Stream
order: 6
free: false
