/** The words of column headers, by concept, in the order en, fr, de, it, es, zh, ja. */
export const HEADER_WORDS = {
  building: `building bldg site campus bâtiment bât immeuble gebäude geb haus liegenschaft edificio
    sede sito sitio 楼宇 楼栋 建筑 大楼 站点 建物 棟 ビル 拠点`,
  equipmentRoom: `closet idf mdf tr ter telecom-room telecommunications-room comms-room comm-room
    server-room equipment-room data-hall local-technique lt répartiteur sous-répartiteur
    salle-serveur verteilerraum serverraum technikraum edv-raum locale-tecnico sala-server ced
    cuarto-de-telecomunicaciones cuarto-de-comunicaciones sala-técnica cpd 机房 弱电间 弱电井 配线间
    设备间 サーバ室 サーバー室 サーバールーム 機械室 eps`,
  room: `room rm location where office area salle pièce bureau emplacement localisation lieu raum zimmer
    büro ort standort stanza ufficio ubicazione aula sala cuarto oficina despacho ubicación 房间 房号
    位置 地点 区域 办公室 部屋 室 場所 設置場所`,
  rack: `rack cabinet cab enclosure frame baie armoire coffret schrank verteiler netzwerkschrank
    serverschrank datenschrank armadio armario gabinete bastidor 机柜 机架 ラック 架`,
  ruPosition: `ru u rack-unit rack-u rack-position u-position ru-position u-pos elevation
    position-u he höheneinheit unità unidad u位 u数 ユニット u位置 搭載位置`,
  panel: `panel pp pnl patch-panel patch-bay odf fdp fdu liu fobot panneau panneau-de-brassage
    bandeau tiroir tiroir-optique patchfeld pf feld spleißbox rangierfeld pannello permutatore
    pannello-di-permutazione cassetto-ottico panel-de-parcheo patchera pachera bandeja 配线架 光配 配线盘
    パッチパネル パネル 成端箱 パッチ盤`,
  port: `port ports prt position pos termination anschluss buchse porta porte puerto puertos boca
    端口 端子 口 ポート`,
  module: `module slot cassette tray blade card member stack-member stack-unit switch-unit carte modul
    kassette einschub modulo cassetta scheda casete tarjeta ranura 模块 槽位 槽 スロット モジュール カセット`,
  interface: `interface intf iface int nic schnittstelle interfaccia interfaz 接口 インターフェース
    インタフェース インターフェイス`,
  switch: `switch sw hub stack commutateur actif commutatore conmutador 交换机 スイッチ ハブ
    スイッチングハブ`,
  device: `device equipment host hostname server endpoint asset node computer pc équipement appareil
    matériel poste gerät geräte endgerät rechner komponente dispositivo apparato apparecchio equipo 设备
    终端 主机 服务器 機器 装置 端末 ホスト デバイス`,
  outlet: `outlet jack socket faceplate wall-plate plate drop wall-port floor-port floor-box point wao work-area
    desk workstation prise prise-murale dose dosen datendose netzwerkdose anschlussdose wanddose presa
    presa-utente borchia pdl postazione toma toma-de-red roseta punto puesto 信息插座 信息点 点位 插座
    面板 工位 情報コンセント コンセント アウトレット ローゼット モジュラージャック`,
  cable: `cable cabling run link circuit wire liaison kabel leitung cavo enlace 线缆 电缆 网线 光缆 线 ケーブル 配線`,
  patchCable: `patch patched patching cord lead jumper cordon jarretière brassage brassé gepatcht
    rangierkabel bretella permuta permutazione latiguillo parcheo 跳线 跳纤 パッチコード パッチ`,
  trunk: `trunk backbone riser tie rocade steigleitung dorsale troncal 主干 幹線`,
  strand: `strand strands core cores pair pairs fibre fiber fibres fibers brin brins paire faser
    fasern ader adernpaar fibra coppia hilo hilos par 纤芯 芯 线对 心線 芯線 心`,
  type: `type category cat media medium kind catégorie typ art kategorie tipo tipologia categoria 类型
    类别 规格 種別 種類 タイプ カテゴリ 規格`,
  length: `length len longueur länge laenge lunghezza longitud largo 长度 长 長さ 長`,
  unit: `unit units unité einheit 单位 単位`,
  colour: `colour color couleur farbe colore 颜色 色 カラー`,
  service: `service use usage purpose function application utilisation fonction dienst nutzung
    verwendung funktion servizio uso utilizzo servicio 业务 用途 サービス`,
  status: `status state statut état zustand stato estado 状态 状態 ステータス`,
  comment: `comment comments note notes remark remarks description desc commentaire commentaires
    remarque remarques observation observations bemerkung bemerkungen anmerkung anmerkungen
    kommentar notiz notizen hinweis beschreibung commento commenti descrizione osservazioni nota
    notas comentario comentarios observaciones descripción 备注 说明 描述 備考 メモ コメント 説明`,
  label: `label tag marking étiquette repère beschriftung kennzeichnung etichetta etiqueta 标签 标识 ラベル
    タグ`,
  number: `no nr num number n numéro nummer lfd 序号 编号 号 番号 番 項番`,
  name: `id name ref reference identifier code nom identifiant bezeichnung nome sigla codice nombre
    código identificador 名称 名`,
  /** A property of a port or device that has no field, as in "Switch IP" or "Port speed". */
  attribute: `vlan ip mac speed duplex poe model serial make vendor manufacturer date test tested
    result count qty total size mode connector address floor level owner tenant loss channel étage
    vitesse modèle connecteur etage geschoss datum modell hersteller stecker anzahl adresse messung
    piano modello connettore indirizzo planta piso fecha modelo conector velocidad 楼层 速率 型号 日期
    地址 数量 测试 階 フロア 速度 型番 日付 数 アドレス コネクタ`,
  nearEnd: `from source src near origin start origine départ tenant von quelle quell da partenza desde
    origen 本端 源端 源 起始 起点 始端 接続元 自 元 始点`,
  farEnd: `b z to destination dest dst remote far target peer other vers arrivée aboutissant distant
    nach zu ziel gegenstelle gegenseite destinazione arrivo remoto remota destino hacia hasta 对端
    目的端 目的 目标 远端 终点 终止 末端 接続先 対向 先 終点`,
  /** "A end" in most languages, but "to" in French, Italian and Spanish. */
  letterA: 'a',
  /** "Room" in French and Italian, but the near end in "Local port". */
  local: 'local locale',
  /** Words that do not change the meaning of a header. */
  filler: `side end the of on at in connected connects connection network data wall lan rj45 access
    horizontal user telecom de du des d le la l côté extrémité réseau seite ende am netzwerk daten
    angeschlossenes angeschlossen verbunden mit di del dello della lato rete collegato en el lado
    extremo red conectado 端 侧 接入 所在 所属 网络 连接 对应 側 接続 収容`,
} as const;

export type HeaderConcept = keyof typeof HEADER_WORDS;
