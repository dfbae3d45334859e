export const scenes = {
  welcome: require('../../assets/scenes/welcome.webp'),
  bedtime: require('../../assets/scenes/bedtime.webp'),
  goodnight: require('../../assets/scenes/goodnight.webp'),
  offline: require('../../assets/scenes/offline.webp'),
  empty: require('../../assets/scenes/empty.webp'),
  premium: require('../../assets/scenes/premium.webp'),
};

export const lantern = require('../../assets/splash.png');

/** The flat colours at the scenes' edges, which the screens around them continue. */
export const sceneGrounds = { welcome: '#1B1D42' };

export const categoryPictures = {
  prophets: require('../../assets/categories/prophets.webp'),
  sahabah: require('../../assets/categories/sahabah.webp'),
  women: require('../../assets/categories/women.webp'),
};

export const avatarPictures = {
  cat: require('../../assets/avatars/cat.webp'),
  rabbit: require('../../assets/avatars/rabbit.webp'),
  owl: require('../../assets/avatars/owl.webp'),
  camel: require('../../assets/avatars/camel.webp'),
  whale: require('../../assets/avatars/whale.webp'),
  lamb: require('../../assets/avatars/lamb.webp'),
  turtle: require('../../assets/avatars/turtle.webp'),
  fox: require('../../assets/avatars/fox.webp'),
  elephant: require('../../assets/avatars/elephant.webp'),
  bee: require('../../assets/avatars/bee.webp'),
  moon: require('../../assets/avatars/moon.webp'),
  star: require('../../assets/avatars/star.webp'),
};
