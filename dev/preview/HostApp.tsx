import { useState } from 'react';
import { defineStrings } from '../../src/localization/defineStrings';
import type { Language } from '../../src/services/Environment';

const hostAppStrings = defineStrings({
  en: {
    chat: 'Chat',
    note: 'Note',
    form: 'Form',
    message: 'Message',
    send: 'Send',
    greeting: '下班了吗？',
    notePlaceholder: 'Write a note',
    search: 'Search',
    email: 'Email',
    url: 'Website',
    number: 'Amount',
    password: 'Password',
  },
  'zh-Hans': {
    chat: '聊天',
    note: '笔记',
    form: '表单',
    message: '消息',
    send: '发送',
    greeting: '下班了吗？',
    notePlaceholder: '写点什么',
    search: '搜索',
    email: '邮箱',
    url: '网址',
    number: '金额',
    password: '密码',
  },
  'zh-Hant': {
    chat: '聊天',
    note: '筆記',
    form: '表單',
    message: '訊息',
    send: '傳送',
    greeting: '下班了嗎？',
    notePlaceholder: '寫點什麼',
    search: '搜尋',
    email: '電子郵件',
    url: '網址',
    number: '金額',
    password: '密碼',
  },
});

type Strings = (typeof hostAppStrings)['en'];

const TABS = ['chat', 'note', 'form'] as const;

const FORM_FIELDS = [
  {
    name: 'search',
    attributes: { enterKeyHint: 'search', autoCapitalize: 'none' },
  },
  {
    name: 'email',
    attributes: {
      inputMode: 'email',
      enterKeyHint: 'next',
      autoCapitalize: 'none',
    },
  },
  {
    name: 'url',
    attributes: {
      inputMode: 'url',
      enterKeyHint: 'go',
      autoCapitalize: 'none',
    },
  },
  { name: 'number', attributes: { inputMode: 'decimal' } },
  {
    name: 'password',
    attributes: { type: 'password', autoCapitalize: 'none' },
  },
] as const;

function Chat({ strings }: { strings: Strings }) {
  const [messages, setMessages] = useState<string[]>([]);
  const [draft, setDraft] = useState('');

  function sendDraft(): void {
    if (draft !== '') {
      setMessages([...messages, draft]);
      setDraft('');
    }
  }

  return (
    <>
      <div className="messages" data-keeps-focus>
        <div>
          <p className="message">{strings.greeting}</p>
          {messages.map((message, index) => (
            <p key={index} className="message sent" data-testid="sent-message">
              {message}
            </p>
          ))}
        </div>
      </div>
      <div className="composer" data-keeps-focus>
        <input
          data-testid="field-chat"
          aria-label={strings.message}
          placeholder={strings.message}
          enterKeyHint="send"
          autoFocus
          value={draft}
          onChange={event => setDraft(event.target.value)}
          onKeyDown={event => event.key === 'Enter' && sendDraft()}
        />
        <button data-testid="host-send" onClick={sendDraft}>
          {strings.send}
        </button>
      </div>
    </>
  );
}

/** A stand-in for the other apps of a phone, with one field of each kind. */
export function HostApp({ language }: { language: Language }) {
  const strings = hostAppStrings[language];
  const [currentTab, setCurrentTab] = useState<(typeof TABS)[number]>('chat');
  return (
    <div className="host-app">
      <nav role="tablist">
        {TABS.map(tab => (
          <button
            key={tab}
            role="tab"
            data-testid={`host-tab-${tab}`}
            aria-selected={tab === currentTab}
            onClick={() => setCurrentTab(tab)}
          >
            {strings[tab]}
          </button>
        ))}
      </nav>
      {currentTab === 'chat' && <Chat strings={strings} />}
      {currentTab === 'note' && (
        <textarea
          data-testid="field-note"
          aria-label={strings.note}
          placeholder={strings.notePlaceholder}
          autoFocus
        />
      )}
      {currentTab === 'form' && (
        <form onSubmit={event => event.preventDefault()}>
          {FORM_FIELDS.map(({ name, attributes }) => (
            <label key={name} data-keeps-focus>
              {strings[name]}
              <input
                data-testid={`field-${name}`}
                autoComplete="off"
                {...attributes}
              />
            </label>
          ))}
        </form>
      )}
    </div>
  );
}
