name: Soft hush
order: 8
free: false
