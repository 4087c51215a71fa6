export { default as auth } from './auth.json';
export { default as common } from './common.json';
export { default as connection } from './connection.json';
export { default as home } from './home.json';
export { default as protection } from './protection.json';
