import { createRoot } from 'react-dom/client';

createRoot(document.getElementById('root')).render(<h1>스크린 파크골프 관리</h1>);
