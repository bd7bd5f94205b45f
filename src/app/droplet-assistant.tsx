export { DropletAssistantScreen as default } from '@/screens/dropletAssistant/DropletAssistantScreen';
