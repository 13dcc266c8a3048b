/**
 * Everyday words that mean the same to a resident, a group a line (model-written).
 *
 * Words after "/", mostly readings, are understood in a query but never looked for in a FAQ,
 * where they are too often part of some other word. Verbs are given without their
 * endings, and English words in any one form.
 */
export const SYNONYMS = `
ごみ 廃棄物 garbage trash rubbish waste
捨て 処分 廃棄 出し方 dispose disposal discard throw rid toss / すてる すてた すてれ すてら すてかた すて方 すてて しょぶん はいき だしかた
収集 回収 collect pickup pick / しゅうしゅう かいしゅう
分別 分け方 sort separate / ぶんべつ わけかた
粗大 大型ごみ 大きなごみ 大きいごみ bulky oversized / そだい おおがた
可燃 燃える 燃やす 燃やせる burnable combustible / かねん もえる もやす もやせる
不燃 燃えない 燃やさない 燃やせない nonburnable unburnable incombustible noncombustible / ふねん もえない もやさない もやせない
生ごみ 残飯 食べ残し 野菜くず scraps leftovers / なまごみ
資源 リサイクル recycle recyclable / しげん
集積所 集積場 ステーション 置き場 置場 捨て場 収集場所 / しゅうせきじょ しゅうせきしょ おきば
持ち込 持込 持ちこ 搬入 持って行き 持っていき dropoff / もちこみ もちこむ もちこめ はんにゅう
不法投棄 ポイ捨て illegal flytipping littering / ふほうとうき
取り残 残され 残って 回収されな 収集されな 収集漏れ 回収漏れ 持っていってもらえな uncollected missed / のこって のこされ
出し忘れ 出しそびれ 出し遅れ 寝坊 overslept / だしわすれ ねぼう
大きさ サイズ 寸法 センチ size dimension / おおきさ
大量 多量 たくさん 沢山 lots / たいりょう
膨ら 膨張 ふくらん ふくらみ swollen bulging
潰 つぶす つぶし つぶさ crush flatten
穴 hole puncture pierce / あな
間違 誤っ うっかり mistake accidentally / まちがえ まちがっ
袋 bag sack / ふくろ ぶくろ
指定 designated official
処理券 シール ステッカー sticker label
電池 バッテリー battery / でんち
充電 rechargeable / じゅうでん
蛍光灯 蛍光管 fluorescent / けいこうとう けいこうかん
電球 bulb lightbulb / でんきゅう
スプレー エアゾール aerosol spray
ボンベ カセットガス canister cartridge
ライター lighter
缶 cans tin / かん あきかん
瓶 びん jar / あきびん
ガラス glass
割れ 破片 shattered shard / われもの
包丁 刃物 ナイフ カミソリ knife blade razor / ほうちょう はもの
注射 針 needle syringe / はり ちゅうしゃき
プラスチック プラごみ plastic
容器 包装 container packaging wrapper / ようき ほうそう
蓋 キャップ cap lid / ふた
段ボール ダンボール cardboard
古紙 雑紙 雑がみ 紙類 / こし ざつがみ
紙 paper / かみ
新聞 newspaper / しんぶん
雑誌 magazine / ざっし
牛乳パック 紙パック carton / ぎゅうにゅう
衣類 古着 衣服 洋服 古布 服 clothes / いるい ふるぎ ようふく ふく
布団 ふとん 毛布 寝具 futon blanket bedding / もうふ
家具 たんす 箪笥 ソファ ベッド 本棚 furniture sofa couch wardrobe / かぐ
家電 電化製品 電気製品 appliance electronics / かでん
冷蔵庫 冷凍庫 fridge refrigerator freezer / れいぞうこ
洗濯機 washer / せんたくき せんたっき
テレビ tv television
エアコン クーラー aircon conditioner
パソコン pc computer laptop
携帯 スマホ スマートフォン smartphone cellphone / けいたい
自転車 bicycle bike / じてんしゃ ちゃり
バイク 原付 原動機付 オートバイ 二輪 motorcycle motorbike scooter / げんつき
自動車 car / 車 くるま じどうしゃ
油 オイル oil / あぶら
灯油 kerosene / とうゆ
消火器 extinguisher / しょうかき
傘 umbrella / かさ
薬 medicine medication / くすり
おむつ diaper nappy
枝 剪定 伐採 branch prune twig / えだ せんてい
草 落ち葉 落葉 weed leaves grass / くさ ざっそう おちば
土 砂 soil dirt sand / つち すな
カラス 烏 crow raven
猫 ネコ cat
犬 dog / いぬ
動物 animal / どうぶつ
死骸 死体 死がい 遺体 死んだ 死んで carcass dead / しがい しんだ
害虫 虫 insect pest / むし がいちゅう
蜂 bee wasp / はち
臭 匂い smell odor odour stink / におい くさい
汚れ 汚い dirty greasy / よごれ きたない
洗 すすい すすぐ ゆすい ゆすぐ wash rinse / あらう あらって あらわ
騒音 うるさ noise noisy / そうおん
野焼き 焼却 たき火 焚き火 bonfire / のやき たきび
堆肥 コンポスト compost / たいひ
台風 暴風 typhoon storm hurricane / たいふう
雨 rain rainy / あめ おおあめ
雪 snow snowy / ゆき おおゆき
地震 震災 earthquake quake / じしん
災害 防災 disaster / さいがい
火事 火災 fire / かじ かさい
祝日 祭日 休日 連休 ゴールデンウィーク gw holiday / しゅくじつ さいじつ きゅうじつ れんきゅう
土日 週末 土曜 日曜 weekend saturday sunday / どにち しゅうまつ どよう にちよう
年末 年始 正月 大晦日 大みそか 元日 元旦 / ねんまつ ねんし しょうがつ おおみそか
お盆 obon / おぼん
夜 前の晩 前夜 night evening / よる
朝 morning / あさ
何時 時間 時刻 time hours / なんじ じかん
引越 引っ越 引っこ 転居 転入 転出 住所変更 move relocate / ひっこし ひっこす てんきょ
料金 費用 手数料 値段 いくら 有料 金額 お金 fee cost price charge / りょうきん ひよう てすうりょう ねだん ゆうりょう おかね
無料 無償 free / むりょう
支払 払 納付 納め pay payment / しはらい はらう
補助 助成 subsidy grant / ほじょ じょせい
減免 免除 軽減 waiver exemption / げんめん めんじょ
申込 申し込 申請 予約 apply application book reserve reservation / もうしこみ もうしこむ しんせい よやく
取り消 取消 キャンセル cancel / とりけし
変更 変え 変わ change / へんこう
紛失 なくし 無くし 失くし 落とし lost / ふんしつ
忘れ forget / わすれ
壊れ 故障 破損 broken damaged / こわれ こしょう
購入 買 販売 売って buy purchase sell / こうにゅう かえる かえます うって
問い合わせ 問合せ 連絡先 contact / といあわせ れんらく
電話 telephone / でんわ
通知 アラート リマインダー notification alert reminder / つうち
カレンダー 日程 予定表 スケジュール calendar schedule / にってい
冊子 パンフレット チラシ ガイドブック booklet leaflet pamphlet brochure / さっし
自治会 町内会 町会 / じちかい ちょうないかい
当番 掃除 清掃 cleaning / とうばん そうじ せいそう
マンション アパート 集合住宅 共同住宅 apartment condominium
事業 お店 店舗 会社 事務所 business shop office restaurant company / じぎょう おみせ かいしゃ
業者 contractor / ぎょうしゃ
高齢 年寄 老人 シニア elderly senior / こうれい としより
障害 障がい 不自由 disability disabled / しょうがい
子供 子ども こども child kid
赤ちゃん 乳児 乳幼児 baby infant / あかちゃん
子育て 育児 parenting childcare / こそだて いくじ
保育園 保育所 nursery daycare / ほいくえん
妊娠 妊婦 pregnant / にんしん
結婚 婚姻 入籍 marriage / けっこん
死亡 亡くな death died / しぼう
葬式 葬儀 funeral / そうしき
退職 失業 離職 辞め unemployed / たいしょく
病院 医療機関 診療所 医者 クリニック hospital clinic doctor / びょういん
健診 検診 健康診断 健康診査 checkup / けんしん
予防接種 予防注射 ワクチン vaccine vaccination / よぼうせっしゅ
住民税 市民税 県民税 / じゅうみんぜい
国保 国民健康保険 / こくほ
マイナンバー 個人番号
印鑑 はんこ 実印 / いんかん
役所 本庁 庁舎 役場 / やくしょ
街灯 街路灯 防犯灯 外灯 streetlight / がいとう
外国 foreign / がいこく
英語 english / えいご
`;
