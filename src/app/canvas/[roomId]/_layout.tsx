export { RoomLayout as default } from '../../../components/room/RoomLayout';
