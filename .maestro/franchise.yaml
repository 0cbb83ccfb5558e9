appId: com.lanyuan.app
name: A visitor applies to join
---
- runFlow: shared/launch.yaml
- scrollUntilVisible:
    element:
      id: catalogue-join
- tapOn:
    id: catalogue-join
- tapOn:
    id: join-name
- inputText: Chen Mei
- tapOn:
    id: join-submit
- assertVisible:
    id: join-phone-error
- tapOn:
    id: join-phone
- inputText: '13700000000'
- scrollUntilVisible:
    element:
      id: join-region
- tapOn:
    id: join-region
- tapOn: 河北省
- tapOn: 石家庄市
- tapOn: 长安区
- scrollUntilVisible:
    element:
      id: join-scale
- tapOn:
    id: join-scale
- inputText: 20,000 plants
- tapOn:
    id: join-submit
- assertVisible:
    id: application-status
