import ChatScreen from './ChatScreen';
import PhotoScreen from './PhotoScreen';

export default [
  { name: 'Chat', component: ChatScreen },
  { name: 'ChatPhoto', component: PhotoScreen },
];
