// react-native-maps throws in a browser, and any map there would tell a tile server where the horse lives.
export { BareTrack as TrackMap } from "./BareTrack";
