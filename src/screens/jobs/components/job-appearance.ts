import type { LucideIcon } from 'lucide-react-native';
import Ban from 'lucide-react-native/icons/ban';
import Camera from 'lucide-react-native/icons/camera';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import FilePen from 'lucide-react-native/icons/file-pen';
import FilePlus from 'lucide-react-native/icons/file-plus';
import FileText from 'lucide-react-native/icons/file-text';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Keyboard from 'lucide-react-native/icons/keyboard';
import LoaderCircle from 'lucide-react-native/icons/loader-circle';
import MessageCircleQuestionMark from 'lucide-react-native/icons/message-circle-question-mark';
import MousePointerClick from 'lucide-react-native/icons/mouse-pointer-click';
import Pause from 'lucide-react-native/icons/pause';
import Search from 'lucide-react-native/icons/search';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import SquareTerminal from 'lucide-react-native/icons/square-terminal';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { JobStatus, JobTool } from '../../../jobs/types';
import type { Tone } from '../../../theme';

export const STATUS_APPEARANCES: Record<
  JobStatus,
  { icon: LucideIcon; tone: Tone }
> = {
  queued: { icon: Clock, tone: 'muted' },
  running: { icon: LoaderCircle, tone: 'link' },
  paused: { icon: Pause, tone: 'agent' },
  awaiting_input: { icon: ShieldAlert, tone: 'warning' },
  offline: { icon: CloudOff, tone: 'warning' },
  succeeded: { icon: Check, tone: 'success' },
  failed: { icon: TriangleAlert, tone: 'danger' },
  cancelled: { icon: Ban, tone: 'muted' },
};

export const TOOL_ICONS: Record<JobTool, LucideIcon> = {
  list_directory: FolderOpen,
  read_file: FileText,
  search_files: Search,
  write_file: FilePlus,
  edit_file: FilePen,
  run_command: SquareTerminal,
  take_screenshot: Camera,
  click: MousePointerClick,
  type_text: Keyboard,
  press_keys: Keyboard,
  ask_user: MessageCircleQuestionMark,
};
