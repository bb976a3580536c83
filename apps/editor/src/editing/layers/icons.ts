import Clock from 'lucide-react-native/icons/clock';
import Droplet from 'lucide-react-native/icons/droplet';
import Sticker from 'lucide-react-native/icons/sticker';
import Type from 'lucide-react-native/icons/type';

export const LAYER_ICONS = { timestamp: Clock, watermark: Droplet, text: Type, sticker: Sticker };
